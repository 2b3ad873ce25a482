// Anyone may be looking at the inbox, so the mail names no person, no subject and not the app.
import { translatorFor } from '../../languages.js';

/** Outside production the server's own address will do. In production, a mail has links only with PUBLIC_URL. */
export const homeOf = ({ config, ownUrl }) =>
  config.publicUrl ?? (config.production ? null : ownUrl);

export function waitingMail(ctx, { email, language, unsubscribeToken }) {
  const t = translatorFor(language);
  const home = homeOf(ctx);
  const unsubscribeUrl = home && `${home}/unsubscribe/${unsubscribeToken}`;
  return {
    to: email,
    subject: t('waitingMail.subject'),
    // The link is the same for everyone. The app asks the server what is waiting.
    text: home
      ? t('waitingMail.text', { link: `${home}/?waiting`, unsubscribeUrl })
      : t('waitingMail.textWithoutLinks'),
    unsubscribeUrl,
  };
}

/** The mail as this member would get it, but for their own code in the second link. */
export function mailPreview(ctx, language) {
  const { subject, text } = waitingMail(ctx, { language, unsubscribeToken: '…' });
  return { from: ctx.config.mailFrom, subject, text };
}
