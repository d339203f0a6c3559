export type Mail = {
    /** Undefined leaves the address for the user to fill in. */
    recipient: string | undefined;
    subject: string;
    body: string;
};

export type MailComposer = {
    /** Opens the mail app with `mail` filled in, or else the share sheet. Neither reports whether it was sent. */
    composeMail: (mail: Mail) => Promise<void>;
};
