import { LIMITS, type Language } from '@drehpunkt/domain';
import type { MailMessage } from '../../integrations/mailSender';

const MINUTES = LIMITS.signInCodeLifetimeMinutes;

const TEXTS: Record<Language, { subject: string; instruction: string; disclaimer: string }> = {
  de: {
    subject: 'Dein Drehpunkt-Code:',
    instruction: `Gib diesen Code in der App ein. Er gilt ${MINUTES} Minuten.`,
    disclaimer: 'Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.',
  },
  en: {
    subject: 'Your Drehpunkt code:',
    instruction: `Enter this code in the app. It is valid for ${MINUTES} minutes.`,
    disclaimer: 'Didn’t ask for a code? You can ignore this e-mail.',
  },
  tr: {
    subject: 'Drehpunkt kodun:',
    instruction: `Bu kodu uygulamaya gir. Kod ${MINUTES} dakika geçerli.`,
    disclaimer: 'Kod istemediysen bu e-postayı yok sayabilirsin.',
  },
  fr: {
    subject: 'Ton code Drehpunkt :',
    instruction: `Saisis ce code dans l’appli. Il est valable ${MINUTES} minutes.`,
    disclaimer: 'Tu n’as pas demandé de code ? Tu peux ignorer cet e-mail.',
  },
  es: {
    subject: 'Tu código de Drehpunkt:',
    instruction: `Introduce este código en la app. Es válido durante ${MINUTES} minutos.`,
    disclaimer: '¿No has pedido ningún código? Puedes ignorar este correo.',
  },
  ar: {
    subject: 'رمزك في Drehpunkt:',
    instruction: `أدخل هذا الرمز في التطبيق. الرمز صالح لمدة ${MINUTES} دقائق.`,
    disclaimer: 'لم تطلب رمزًا؟ يمكنك تجاهل هذه الرسالة.',
  },
  hi: {
    subject: 'आपका Drehpunkt कोड:',
    instruction: `यह कोड ऐप में डालें। यह ${MINUTES} मिनट तक मान्य है।`,
    disclaimer: 'आपने कोड नहीं माँगा? तो इस ई-मेल को अनदेखा कर दें।',
  },
};

export function createSignInMail(email: string, code: string, language: Language): MailMessage {
  const { subject, instruction, disclaimer } = TEXTS[language];
  return { to: email, subject: `${subject} ${code}`, text: [code, instruction, disclaimer].join('\n\n') };
}
