import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Sheet } from '../../components/layout';
import { Button, ListRow } from '../../components/ui';

const STEPS = [
  { key: 'open', icon: '1' },
  { key: 'add', icon: '2' },
  { key: 'choose', icon: '3' },
] as const;

export function WidgetGuideSheet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const system = Platform.OS === 'android' ? 'android' : 'ios';
  return (
    <Sheet
      title={t('widgets.guide.title')}
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <View>
        {STEPS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`widgets.guide.${key}.title`)}
            subtitle={t(`widgets.guide.${key}.${system}`)}
          />
        ))}
      </View>
    </Sheet>
  );
}
