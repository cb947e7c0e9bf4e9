export const loadCalls = {};
