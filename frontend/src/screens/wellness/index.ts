export * from './CheckInScreen';
export * from './PainReportScreen';
