import type englishMessages from './messages/en.json';

declare global {
    namespace FormatjsIntl {
        interface Message {
            ids: keyof typeof englishMessages;
        }
    }
}
