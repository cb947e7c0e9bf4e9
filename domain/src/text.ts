// Plan text and CSV. They stand apart from the core so that the app need not load them before Home.
export * from './training/planText';
export * from './training/progress/csv';
export * from './training/progress/exportTables';
