import { ASSISTANT_SCOPES, type AssistantScope } from '@rangeline/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getAccessKey } from '../../assistant/describeToken';
import { Field } from '../../components/form';
import { Banner, ListRow, Switch, type IconName } from '../../components/ui';
import type { TokenFieldProps } from './tokenForm';

const SCOPE_ICONS: Record<AssistantScope, IconName> = {
  read: 'eye',
  write: 'pen',
};

export function ScopesField({ control }: TokenFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'scopes' });
  const scopes = field.value;
  const isEmpty = scopes.length === 0;

  function setScope(changedScope: AssistantScope, isOn: boolean): void {
    const otherScopes = scopes.filter(scope => scope !== changedScope);
    field.onChange(isOn ? [...otherScopes, changedScope].sort() : otherScopes);
  }

  return (
    <Field
      label={t('assistant.editor.scopes')}
      error={isEmpty ? t('assistant.editor.scopeRequired') : undefined}
    >
      <View>
        {ASSISTANT_SCOPES.map(scope => (
          <ListRow
            key={scope}
            icon={SCOPE_ICONS[scope]}
            iconColor="purple"
            title={t(`assistant.scopes.${scope}.title`)}
            subtitle={t(`assistant.scopes.${scope}.hint`)}
            accessory={
              <Switch
                label={t(`assistant.scopes.${scope}.title`)}
                isOn={scopes.includes(scope)}
                onChange={isOn => setScope(scope, isOn)}
              />
            }
          />
        ))}
      </View>
      {!isEmpty && (
        <Banner
          tone="textMuted"
          icon="shield-halved"
          message={t(`assistant.access.${getAccessKey(scopes)}.statement`)}
        />
      )}
    </Field>
  );
}
