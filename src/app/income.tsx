export { IncomeEditorRoute as default } from '@/screens/series-editor/editor-route';
