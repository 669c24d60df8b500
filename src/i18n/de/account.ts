import type { Translations } from '../en';

export const account: Translations['account'] = {
  title: 'Konto',
  signIn: 'Anmelden',
  signedOutTitle: 'Nicht angemeldet',
  plan: {
    free: 'Kostenlos · alles bleibt auf dem Gerät',
    renews: 'Rangeline Plus · verlängert sich am {{date}}',
    ends: 'Rangeline Plus · endet am {{date}}',
    expired: 'Rangeline Plus ist abgelaufen',
  },
  subscription: {
    title: 'Abo',
    benefits: 'Sync, Dienste, KI-Zugriff',
    active: 'Aktiv',
    expired: 'Abgelaufen',
    badge: 'Plus',
    subscribe: 'Plus holen',
    renew: 'Abo verlängern',
    manage: 'Abo verwalten',
    manageFailed:
      'Der Store ließ sich nicht öffnen. Versuche es gleich noch einmal.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    confirm: 'Dieses Gerät abmelden',
    message:
      'Sync wird beendet. Deine Daten bleiben auf diesem Gerät und in deinem Konto.',
    unsyncedMessage_one:
      'Eine Änderung ist noch nicht in deinem Konto. Sie bleibt mit deinen übrigen Daten auf diesem Gerät und wird bei der nächsten Anmeldung hochgeladen.',
    unsyncedMessage_other:
      '{{number}} Änderungen sind noch nicht in deinem Konto. Sie bleiben mit deinen übrigen Daten auf diesem Gerät und werden bei der nächsten Anmeldung hochgeladen.',
  },
  email: {
    default: {
      title: 'Deine Zahlen, überall',
      message:
        'Wir schicken dir einen Code. Ein Passwort brauchst du nicht. Bist du neu, legen wir dein Konto an.',
    },
    purchased: {
      title: 'Nur noch ein Schritt',
      message:
        'Melde dich an, um Rangeline Plus zu nutzen. Statt eines Passworts schicken wir dir einen Code.',
    },
    expired: {
      title: 'Willkommen zurück',
      message:
        'Du wurdest abgemeldet. Deine Daten sind noch auf diesem Gerät und werden nach der Anmeldung wieder synchronisiert.',
    },
    label: 'E-Mail',
    placeholder: 'du@example.com',
    invalid: 'Gib eine E-Mail-Adresse wie du@example.com ein.',
    uploadTitle: 'Was hochgeladen wird',
    uploadNotice:
      'Mit Rangeline Plus: deine Dashboards, Kennzahlen, Meilensteine, Werte und Notizen, auch importierte Gesundheitswerte.',
    submit: 'Code senden',
  },
  code: {
    title: 'Sieh in dein Postfach',
    message:
      'Wir haben einen Code an {{email}} geschickt. Er gilt {{minutes}} Minuten.',
    label: 'Sechsstelliger Code',
    incomplete: 'Gib alle sechs Ziffern ein.',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s',
    resent: 'Ein neuer Code ist unterwegs.',
    changeEmail: 'E-Mail ändern',
  },
  upload: {
    title: 'Daten dieses Geräts hochladen?',
    message:
      'Sie werden mit den Daten von {{email}} zusammengeführt. Die neueste Änderung oder Löschung gilt.',
    otherAccount:
      'Dieses Gerät wurde zuletzt mit {{email}} synchronisiert. Die Daten dieses Kontos würden mit hochgeladen.',
    dashboards: 'Dashboards',
    metrics: 'Kennzahlen',
    history: 'Alle Werte und Meilensteine',
    health: 'Auch Notizen und Gesundheitswerte',
    confirm: 'Hochladen',
    decline: 'Abgemeldet bleiben',
  },
  signedIn: {
    message: 'Angemeldet als {{email}}',
    withoutPlus: 'Angemeldet. Für Sync brauchst du Rangeline Plus.',
  },
  errors: {
    offline:
      'Du bist offline. Verbinde dich mit dem Internet und versuche es erneut.',
    unreachable:
      'Rangeline ist nicht erreichbar. Prüfe deine Verbindung und versuche es erneut.',
    invalid_code:
      'Der Code ist falsch oder gilt nicht mehr. Prüfe ihn oder fordere einen neuen an.',
    rate_limited:
      'Zu viele Versuche. Warte eine Weile und versuche es dann erneut.',
    mail_unavailable:
      'Die E-Mail konnte nicht gesendet werden. Versuche es gleich noch einmal.',
    unknown: 'Das hat nicht geklappt. Versuche es gleich noch einmal.',
  },
};
