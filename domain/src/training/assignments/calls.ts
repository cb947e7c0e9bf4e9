export type AssignmentRefusal = never;

export const assignmentCalls = {};
