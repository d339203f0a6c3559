import { compact } from 'es-toolkit/array/compact';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import type { Mail, MailComposer } from '@/services/MailComposer';

export const deviceMailComposer: MailComposer = { composeMail };

async function composeMail(mail: Mail): Promise<void> {
    try {
        // `canOpenURL` would need a manifest declaration, whereas `openURL` rejects if there is no mail app.
        await openURL(createMailtoUrl(mail));
    } catch {
        const { recipient, subject, body } = mail;
        await Share.share({ title: subject, message: compact([recipient, body]).join('\n\n') }, { subject });
    }
}

/** RFC 6068 requires CRLF line breaks in the body, and a literal `@` in the address. */
function createMailtoUrl({ recipient = '', subject, body }: Mail): string {
    const address = recipient.split('@').map(encodeURIComponent).join('@');
    const encodedBody = encodeURIComponent(body.replace(/\r?\n/g, '\r\n'));
    return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodedBody}`;
}
