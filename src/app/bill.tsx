export { BillEditorRoute as default } from '@/screens/series-editor/editor-route';
