export const TRANSLATIONS = {
  en: {
    invite: ({ ownerName, farmName, validityDays }) => ({
      subject: `${ownerName} invited you to ${farmName} on PluckScore`,
      introduction: `${ownerName} invited you to see and score the batches of ${farmName} in the PluckScore app.`,
      action: 'Join the farm',
      codeInstruction: 'Or sign in to the app, open Farms and enter this code:',
      footer: `The code works once and expires in ${validityDays} days. If you did not expect this invitation, you can ignore it.`,
    }),
    passwordReset: ({ validityMinutes }) => ({
      subject: 'Reset your PluckScore password',
      introduction: 'Someone asked to reset the password of your PluckScore account.',
      action: 'Choose a new password',
      codeInstruction: 'Or enter this code in the app:',
      footer: `The code works once and expires in ${validityMinutes} minutes. If you did not ask for it, ignore this e-mail: your password stays the same.`,
    }),
  },
  es: {
    invite: ({ ownerName, farmName, validityDays }) => ({
      subject: `${ownerName} le ha invitado a ${farmName} en PluckScore`,
      introduction: `${ownerName} le ha invitado a ver y puntuar los lotes de ${farmName} en la aplicación PluckScore.`,
      action: 'Unirse a la granja',
      codeInstruction: 'O inicie sesión en la aplicación, abra Granjas e introduzca este código:',
      footer: `El código sirve una sola vez y caduca en ${validityDays} días. Si no esperaba esta invitación, puede ignorarla.`,
    }),
    passwordReset: ({ validityMinutes }) => ({
      subject: 'Restablezca su contraseña de PluckScore',
      introduction: 'Alguien ha pedido restablecer la contraseña de su cuenta de PluckScore.',
      action: 'Elegir una contraseña nueva',
      codeInstruction: 'O introduzca este código en la aplicación:',
      footer: `El código sirve una sola vez y caduca en ${validityMinutes} minutos. Si no lo ha pedido, ignore este correo: su contraseña no cambiará.`,
    }),
  },
  de: {
    invite: ({ ownerName, farmName, validityDays }) => ({
      subject: `${ownerName} hat Sie in PluckScore zu ${farmName} eingeladen`,
      introduction: `${ownerName} hat Sie eingeladen, die Partien von ${farmName} in der App PluckScore anzusehen und zu bewerten.`,
      action: 'Dem Betrieb beitreten',
      codeInstruction:
        'Oder melden Sie sich in der App an, öffnen Sie „Betriebe“ und geben Sie diesen Code ein:',
      footer: `Der Code gilt einmal und läuft in ${validityDays} Tagen ab. Wenn Sie diese Einladung nicht erwartet haben, können Sie sie ignorieren.`,
    }),
    passwordReset: ({ validityMinutes }) => ({
      subject: 'PluckScore-Passwort zurücksetzen',
      introduction: 'Für Ihr PluckScore-Konto wurde ein neues Passwort angefordert.',
      action: 'Neues Passwort wählen',
      codeInstruction: 'Oder geben Sie diesen Code in der App ein:',
      footer: `Der Code gilt einmal und läuft in ${validityMinutes} Minuten ab. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail: Ihr Passwort bleibt unverändert.`,
    }),
  },
};
