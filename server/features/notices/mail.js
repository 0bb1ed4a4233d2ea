import { isUndeliverable } from '../../platform/mailer.js';
import { wordNotice } from './wording.js';

const LETTER = {
  ja: ({ title, body }, company) => ({
    subject: `【Genchi】${title}`,
    text: `${body}\n\n詳しくはGenchiアプリでご確認ください。\n\n-- \nGenchi（運営：${company.name}）\nお問い合わせ：${company.email}`,
  }),
  en: ({ title, body }, company) => ({
    subject: `Genchi: ${title}`,
    text: `${body}\n\nOpen the Genchi app for details. Times are in Japan time.\n\n-- \nGenchi, run by ${company.name}\nContact: ${company.email}`,
  }),
};

const throwUnlessUndeliverable = error => {
  if (!isUndeliverable(error)) {
    throw error;
  }
};

export const mailNotice = async (services, { noticeId }) => {
  const { db, mailer, settings } = services;
  const notice = await db.one(
    `SELECT kind, details, email, language FROM notices JOIN users ON users.id = notices.user_id
     WHERE notices.id = $1 AND email IS NOT NULL`,
    [noticeId],
  );
  if (notice) {
    const { email, language } = notice;
    await mailer
      .send({
        to: email,
        ...LETTER[language](
          wordNotice(services, notice, language),
          settings.company,
        ),
      })
      .catch(throwUnlessUndeliverable);
  }
};
