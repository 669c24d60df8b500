export const assistant = {
  title: 'AI access',
  intro:
    'A token lets one AI assistant use your metrics. Revoke it, and the access ends at once.',
  newToken: 'New token',
  tokenCount_one: '{{count}} token',
  tokenCount_other: '{{count}} tokens',
  subscriptionEnded:
    'Rangeline Plus has expired, so assistants have no access until you renew.',
  empty: {
    title: 'Talk about your numbers',
    message:
      'Let the AI assistant you already use answer questions and log values for you.',
  },
  example: {
    label: 'For example',
    read: {
      prompt: 'How is my weight going?',
      reply:
        '74.5\u00A0kg: in range, down 1.2% this week and on track for your milestone.',
    },
    write: { prompt: 'Log 74.2', reply: 'Added 74.2\u00A0kg to Weight.' },
  },
  steps: {
    create: { title: 'Create a token', hint: 'One for each assistant' },
    paste: {
      title: 'Paste it into your assistant',
      hint: 'It must support MCP with a token',
    },
    control: {
      title: 'Stay in control',
      hint: 'See the last use, and revoke any time',
    },
  },
  states: { active: 'Active', paused: 'Paused', expired: 'Expired' },
  lastUsed: 'Used {{time}}',
  neverUsed: 'Not used yet',
  expiry: {
    never: 'Works until revoked',
    future: 'Expires {{date}}',
    past: 'Expired {{date}}',
  },
  scopes: {
    read: { title: 'Read metrics', hint: 'Values, trends and milestones' },
    write: { title: 'Add values', hint: 'It cannot edit or delete' },
  },
  access: {
    readWrite: {
      label: 'Reads and adds values',
      statement:
        'The assistant and its provider will see all your metrics and values, health values included, but not your notes. It can also add values.',
    },
    read: {
      label: 'Only reads',
      statement:
        'The assistant and its provider will see all your metrics and values, health values included, but not your notes.',
    },
    write: {
      label: 'Only adds values',
      statement:
        'The assistant and its provider will see the names and units of your metrics and the names of your dashboards, but none of your values.',
    },
  },
  editor: {
    name: 'Name',
    namePlaceholder: 'Assistant on my laptop',
    scopes: 'The assistant may',
    scopeRequired: 'Allow at least one of these.',
    lifetime: 'Expiry',
    lifetimes: {
      month: '30 days',
      quarter: '90 days',
      year: '1 year',
      unlimited: 'Never',
    },
    create: 'Create token',
    limitReached:
      'You can have {{maximum}} tokens. Revoke one to create another.',
  },
  created: {
    title: 'Your token is ready',
    warning:
      'Copy it now: you see it only this once. Keep it as secret as a password.',
    format: 'What to copy',
    address: 'MCP server address',
    copied: 'Copied',
    configuration: {
      label: 'MCP configuration',
      hint: 'Paste this into the MCP settings of your assistant. The token is already in it.',
      copy: 'Copy configuration',
    },
    token: {
      label: 'Token only',
      hint: 'For an assistant that asks for a bearer token.',
      copy: 'Copy token',
    },
  },
  leave: {
    title: 'Leave without copying?',
    message:
      'This token cannot be shown again. You would have to create a new one.',
    confirm: 'Leave',
  },
  revoke: {
    label: 'Revoke',
    spokenLabel: 'Revoke {{name}}',
    title: 'Revoke “{{name}}”?',
    message:
      'The assistant loses its access at once, and this cannot be undone. The values it added stay.',
    done: '“{{name}}” no longer has access.',
  },
  remove: {
    label: 'Remove',
    spokenLabel: 'Remove {{name}}',
    done: '“{{name}}” was removed.',
  },
};
