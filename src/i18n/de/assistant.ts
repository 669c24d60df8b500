import type { Translations } from '../en';

export const assistant: Translations['assistant'] = {
  title: 'KI-Zugriff',
  intro:
    'Mit einem Token nutzt ein KI-Assistent deine Kennzahlen. Widerrufst du den Token, endet der Zugriff sofort.',
  newToken: 'Neuer Token',
  tokenCount_one: '{{count}} Token',
  tokenCount_other: '{{count}} Tokens',
  subscriptionEnded:
    'Rangeline Plus ist abgelaufen. Assistenten haben keinen Zugriff, bis du verlängerst.',
  empty: {
    title: 'Sprich über deine Zahlen',
    message:
      'Lass deinen KI-Assistenten Fragen beantworten und Werte für dich eintragen.',
  },
  example: {
    label: 'Zum Beispiel',
    read: {
      prompt: 'Was macht mein Gewicht?',
      reply:
        '74,5\u00A0kg: im Zielbereich, diese Woche 1,2\u00A0% weniger und im Plan.',
    },
    write: {
      prompt: 'Trag 74,2 ein',
      reply: '74,2\u00A0kg bei Gewicht eingetragen.',
    },
  },
  steps: {
    create: {
      title: 'Token erstellen',
      hint: 'Einen für jeden Assistenten',
    },
    paste: {
      title: 'Im Assistenten einfügen',
      hint: 'Er muss MCP mit Token unterstützen',
    },
    control: {
      title: 'Kontrolle behalten',
      hint: 'Letzte Nutzung sehen, jederzeit widerrufen',
    },
  },
  states: { active: 'Aktiv', paused: 'Pausiert', expired: 'Abgelaufen' },
  lastUsed: 'Zuletzt {{time}} genutzt',
  neverUsed: 'Noch nicht genutzt',
  expiry: {
    never: 'Gilt bis zum Widerruf',
    future: 'Gilt bis {{date}}',
    past: 'Galt bis {{date}}',
  },
  scopes: {
    read: { title: 'Kennzahlen lesen', hint: 'Werte, Trends und Meilensteine' },
    write: { title: 'Werte eintragen', hint: 'Nichts ändern oder löschen' },
  },
  access: {
    readWrite: {
      label: 'Liest und trägt ein',
      statement:
        'Der Assistent und sein Anbieter sehen alle deine Kennzahlen und Werte, auch Gesundheitswerte, aber nicht deine Notizen. Er kann auch Werte eintragen.',
    },
    read: {
      label: 'Liest nur',
      statement:
        'Der Assistent und sein Anbieter sehen alle deine Kennzahlen und Werte, auch Gesundheitswerte, aber nicht deine Notizen.',
    },
    write: {
      label: 'Trägt nur ein',
      statement:
        'Der Assistent und sein Anbieter sehen Namen und Einheiten deiner Kennzahlen und die Namen deiner Dashboards, aber keinen deiner Werte.',
    },
  },
  editor: {
    name: 'Name',
    namePlaceholder: 'Assistent am Laptop',
    scopes: 'Der Assistent darf',
    scopeRequired: 'Erlaube mindestens eines davon.',
    lifetime: 'Läuft ab',
    lifetimes: {
      month: '30 Tage',
      quarter: '90 Tage',
      year: '1 Jahr',
      unlimited: 'Nie',
    },
    create: 'Token erstellen',
    limitReached:
      'Du kannst {{maximum}} Tokens haben. Widerrufe einen, um einen neuen zu erstellen.',
  },
  created: {
    title: 'Dein Token ist bereit',
    warning:
      'Kopiere ihn jetzt: Du siehst ihn nur dieses eine Mal. Halte ihn so geheim wie ein Passwort.',
    format: 'Was kopiert wird',
    address: 'Adresse des MCP-Servers',
    copied: 'Kopiert',
    configuration: {
      label: 'MCP-Konfiguration',
      hint: 'Füge das in die MCP-Einstellungen deines Assistenten ein. Der Token ist schon enthalten.',
      copy: 'Konfiguration kopieren',
    },
    token: {
      label: 'Nur Token',
      hint: 'Für Assistenten, die nach einem Bearer-Token fragen.',
      copy: 'Token kopieren',
    },
  },
  leave: {
    title: 'Ohne Kopieren verlassen?',
    message:
      'Dieser Token kann nicht noch einmal angezeigt werden. Du müsstest einen neuen erstellen.',
    confirm: 'Verlassen',
  },
  revoke: {
    label: 'Widerrufen',
    spokenLabel: '{{name}} widerrufen',
    title: '„{{name}}“ widerrufen?',
    message:
      'Der Assistent verliert seinen Zugriff sofort und endgültig. Die Werte, die er eingetragen hat, bleiben.',
    done: '„{{name}}“ hat keinen Zugriff mehr.',
  },
  remove: {
    label: 'Entfernen',
    spokenLabel: '{{name}} entfernen',
    done: '„{{name}}“ wurde entfernt.',
  },
};
