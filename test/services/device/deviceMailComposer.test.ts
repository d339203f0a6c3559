import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { deviceMailComposer } from '@/services/device/deviceMailComposer';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

const MAIL = { recipient: 'ideas@example.com', subject: 'My idea', body: 'Cats' };

it('opens the mail app with the recipient, subject and body', async () => {
    await deviceMailComposer.composeMail(MAIL);

    expect(openURL).toHaveBeenLastCalledWith('mailto:ideas@example.com?subject=My%20idea&body=Cats');
});

it('leaves the address empty without a recipient', async () => {
    await deviceMailComposer.composeMail({ ...MAIL, recipient: undefined });

    expect(openURL).toHaveBeenLastCalledWith('mailto:?subject=My%20idea&body=Cats');
});

it('escapes URL syntax and line breaks in the body', async () => {
    await deviceMailComposer.composeMail({ ...MAIL, body: 'a&bcc=b\n100%' });

    expect(openURL).toHaveBeenLastCalledWith(expect.stringMatching(/&body=a%26bcc%3Db%0D%0A100%25$/));
});

it('opens the share sheet if there is no mail app', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Could not open URL'));
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await deviceMailComposer.composeMail(MAIL);

    expect(Share.share).toHaveBeenCalledWith(
        { title: 'My idea', message: 'ideas@example.com\n\nCats' },
        { subject: 'My idea' },
    );
});
