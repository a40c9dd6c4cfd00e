// The limits and the wording of errors, without zod. The web app's first download takes only these.
export * from './contracts/errors';
export * from './contracts/problems';
export * from './limits';
