import type { Translations } from '../en';

export const legal: Translations['legal'] = {
  terms: {
    title: 'Bedingungen',
    summary:
      'Rangeline ist auf deinem Gerät kostenlos. Rangeline Plus ist ein jederzeit kündbares Monatsabo, und deine Daten bleiben deine.',
    sections: [
      {
        heading: 'Die kostenlose App',
        body: 'Dashboards, Kennzahlen, Diagramme, Meilensteine, Erinnerungen, Widgets, Health-Import und Export brauchen weder Konto noch Abo. Ohne Sync haben wir keine Kopie deiner Daten, also exportiere ab und zu ein Backup.',
      },
      {
        heading: 'Rangeline Plus',
        body: 'Das Abo ergänzt Sync zwischen deinen Geräten, verbundene Dienste und den Zugriff für KI-Assistenten. Dafür brauchst du ein Rangeline-Konto. Ein Kauf gilt jeweils für ein Konto, und „Kauf wiederherstellen“ überträgt ihn auf das Konto, in dem du angemeldet bist.',
      },
      {
        heading: 'Zahlung und Verlängerung',
        body: 'Der App Store oder Google Play berechnet den Preis, der vor dem Abschluss angezeigt wird. Das Abo verlängert sich jeden Monat, bis du es im Store kündigst, spätestens 24 Stunden vor der nächsten Verlängerung. Erstattungen wickelt der Store ab. Das Löschen der App oder deines Kontos kündigt das Abo nicht.',
      },
      {
        heading: 'Wenn das Abo endet',
        body: 'Sync und Importe aus verbundenen Diensten enden, und KI-Assistenten verlieren ihren Zugriff. Alles auf deinem Gerät bleibt erhalten, und die kostenlosen Funktionen laufen weiter. Die Kopie in deinem Konto bleibt, bis du sie löschst.',
      },
      {
        heading: 'Deine Daten und dein Konto',
        body: 'Was du einträgst oder importierst, gehört dir. Wir speichern und verarbeiten es nur für die Funktionen, die du nutzt. Wer deine E-Mails lesen kann, kann sich in deinem Konto anmelden, und wer einen deiner KI-Tokens hat, kann ihn nutzen. Schütze deshalb beides. Versuche nicht, an fremde Daten zu gelangen oder den Dienst zu überlasten.',
      },
      {
        heading: 'Andere Dienste',
        body: 'Verbundene Dienste und KI-Assistenten werden von anderen zu deren Bedingungen betrieben. Ihre Werte können verspätet oder falsch sein, und sie können ihr Angebot ändern oder einstellen. Auch unser Dienst kann ausfallen; deine Änderungen warten dann auf deinem Gerät.',
      },
      {
        heading: 'Keine Beratung',
        body: 'Zielbereiche, Trends, Einblicke und Prognosen sind Berechnungen mit deinen eigenen Zahlen. Rangeline ist kein Medizinprodukt und gibt weder medizinischen noch finanziellen Rat. Deine gesetzlichen Verbraucherrechte bleiben unberührt.',
      },
    ],
  },
  privacy: {
    title: 'Datenschutz',
    summary:
      'Deine Zahlen erreichen unseren Server nur, wenn du dich mit Rangeline Plus anmeldest. Rangeline enthält weder Werbung noch Nutzungsanalyse, und wir verkaufen deine Daten nie.',
    sections: [
      {
        heading: 'Auf deinem Gerät',
        body: 'Deine Dashboards, Werte, Erinnerungen und Einstellungen liegen auf deinem Gerät. Sie können Teil seines System-Backups sein, wenn du es eingeschaltet hast. Widgets und Erinnerungen zeigen deine Kennzahlen außerhalb der App, und ein Export geht dorthin, wohin du ihn schickst.',
      },
      {
        heading: 'Gesundheitsdaten',
        body: 'Rangeline liest nur die Datentypen, die du in Apple Health oder Health Connect erlaubst, und schreibt dort nie etwas. Importierte Werte füllen die verknüpften Kennzahlen und werden mit Rangeline Plus wie alle anderen Werte synchronisiert. Für Werbung werden sie nie genutzt. Du kannst den Zugriff in den Einstellungen deines Geräts entziehen.',
      },
      {
        heading: 'Mit einem Konto',
        body: 'Wir speichern deine E-Mail-Adresse, um dir Anmeldecodes zu schicken, und deine Zeitzone. Mit Rangeline Plus speichern wir für den Sync auch deine Dashboards, Kennzahlen, Werte, Notizen und Meilensteine. Sie werden verschlüsselt übertragen, aber nicht Ende-zu-Ende, weil unser Server sie für verbundene Dienste und Assistenten lesen muss. Sie bleiben, bis du sie löschst, auch nach dem Abmelden oder dem Ende des Abos. Deine IP-Adresse dient dazu, Anmeldeversuche zu begrenzen. Unsere Protokolle enthalten keine deiner Werte.',
      },
      {
        heading: 'Käufe',
        body: 'Apple oder Google wickelt die Zahlung ab, und wir sehen deine Zahlungsdaten nie. Sobald du dich anmeldest, speichern wir die Kennung des Kaufs, sein Ablaufdatum und ob er sich verlängert, und fragen den Store, ob er noch aktiv ist.',
      },
      {
        heading: 'Verbundene Dienste',
        body: 'Wenn du einen Dienst verbindest, speichern wir seine Zugangsschlüssel verschlüsselt, dazu deine Kennung dort und eine Liste der letzten Importe, und rufen die Daten ab, die du erfassen möchtest. Dein Passwort dort sehen wir nie, und wir senden ihm keine deiner Werte. Beim Trennen werden die Schlüssel entfernt; bereits importierte Werte bleiben.',
      },
      {
        heading: 'KI-Assistenten',
        body: 'Von uns aus senden wir nichts an einen Assistenten. Gibst du ihm einen Token, kann er deine Kennzahlen samt Gesundheitswerten lesen oder Werte eintragen, soweit der Token es erlaubt. Für das Gelesene gilt dann die Datenschutzerklärung seines Anbieters. Du kannst einen Token jederzeit widerrufen.',
      },
      {
        heading: 'Export und Löschung',
        body: 'In den Einstellungen kannst du deine Daten exportieren. Werte, Kennzahlen oder Dashboards, die du einzeln löschst, werden nur ausgeblendet: Sie bleiben als gelöscht markiert gespeichert, damit deine anderen Geräte davon erfahren. „Alle Daten löschen“ entfernt alles von diesem Gerät. Bist du angemeldet, entfernt es auch deine synchronisierten Daten, Verbindungen und KI-Tokens von unserem Server. Deine anderen Geräte werden abgemeldet und behalten ihre eigene Kopie. Exporte, System-Backups und deine Gesundheits-App bleiben unberührt.',
      },
      {
        heading: 'Dein Konto löschen',
        body: 'Nach „Alle Daten löschen“ haben wir noch deine E-Mail-Adresse, deine Zeitzone und den Eintrag zu deinem Kauf. „Konto löschen“ entfernt auch diese. Keines von beiden kündigt ein Abo.',
      },
    ],
  },
};
