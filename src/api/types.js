/**
 * Names for the generated schema, for use in JSDoc.
 *
 * @typedef {import('./schema').components['schemas']} Schemas
 * @typedef {Schemas['Conversation']} Conversation
 * @typedef {Schemas['Message']} Message
 * @typedef {Schemas['Error'] & {status: number}} ApiError `status` is 0 when no response arrived.
 */
export {};
