export const wordEditor = {};
