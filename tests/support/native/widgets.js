// The native ends of the two widget libraries, and of iOS's backup flag. The libraries' own code runs.

jest.mock('expo-widgets/build/ExpoWidgets', () => {
  /** The app group's UserDefaults. */
  const stored = {};
  class Widget {
    constructor(name, layout) {
      this.stored = stored[name] = { layout, timeline: [] };
    }
    updateTimeline(entries) {
      if (entries.some(({ props }) => Object.values(props).some((value) => value == null))) {
        throw new Error('Attempt to insert non-property list object');
      }
      this.stored.timeline = entries;
    }
  }
  return {
    __esModule: true,
    default: { Widget, stored, widgetsDirectory: 'file:///mock/app%20group/ExpoWidgets/' },
  };
});

jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 150, height: 150 }],
    drawWidgetById: jest.fn(),
  },
}));

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => {}) }));
