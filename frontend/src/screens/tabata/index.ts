export * from './TabataEditorScreen';
export * from './TabataRunnerScreen';
export * from './TabataScreen';
