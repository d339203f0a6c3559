/** A key of the message catalog. `i18n/messageIds.d.ts` narrows the global type to the English keys. */
export type MessageId = FormatjsIntl.Message['ids'];

export type MessageValues = Record<string, string | number>;

/** Formats a message in the app's current language. */
export type Translate = (id: MessageId, values?: MessageValues) => string;
