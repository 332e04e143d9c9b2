import type { Language } from '@merchant-delivery/domain/languages';
import type { Mail } from '../../mail/mailer';

/** Every subject starts with the code, so that it can be read from a notification. */
export const CODE_MAIL: Record<Language, (code: string, minutes: number) => Omit<Mail, 'to'>> = {
  en: (code, minutes) => ({
    subject: `${code} is your sign-in code`,
    text: `Your sign-in code for Local Merchant Delivery is ${code}.\n\nIt works once, within ${minutes} minutes. If you did not ask for it, ignore this mail.\n`,
  }),
  es: (code, minutes) => ({
    subject: `${code} es tu código de acceso`,
    text: `Tu código de acceso a Local Merchant Delivery es ${code}.\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo has pedido, ignora este correo.\n`,
  }),
  fr: (code, minutes) => ({
    subject: `${code} est votre code de connexion`,
    text: `Votre code de connexion à Local Merchant Delivery est ${code}.\n\nIl ne sert qu’une fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez ce message.\n`,
  }),
  de: (code, minutes) => ({
    subject: `${code} ist Ihr Anmeldecode`,
    text: `Ihr Anmeldecode für Local Merchant Delivery lautet ${code}.\n\nEr gilt einmal, ${minutes} Minuten lang. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.\n`,
  }),
};
