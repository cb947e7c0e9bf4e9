// The whole domain. Workspaces import its two halves, `@fifthset/domain` and `@fifthset/domain/text`.
export * from './core';
export * from './text';
