import type { CreatedToken } from '@rangeline/core';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMcpConfiguration } from '../../assistant/formatMcpConfiguration';
import { Field } from '../../components/form';
import { ScreenHeader, ScrollScreen } from '../../components/layout';
import {
  Banner,
  Button,
  Card,
  SegmentedControl,
  Text,
} from '../../components/ui';
import { CodeBlock } from './CodeBlock';
import { TokenSummary } from './TokenSummary';
import { useTokenCopy } from './useTokenCopy';

const FORMATS = ['configuration', 'token'] as const;

export function CreatedTokenView({
  createdToken,
}: {
  createdToken: CreatedToken;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { copiedText, copyText } = useTokenCopy();
  const [format, setFormat] =
    useState<(typeof FORMATS)[number]>('configuration');
  const text =
    format === 'token'
      ? createdToken.token
      : formatMcpConfiguration(createdToken);
  const isCopied = copiedText === text;
  return (
    <ScrollScreen
      header={<ScreenHeader title={t('assistant.created.title')} />}
      footer={
        <>
          <Button
            icon={isCopied ? 'check' : 'copy'}
            label={t(
              isCopied
                ? 'assistant.created.copied'
                : `assistant.created.${format}.copy`,
            )}
            onPress={() => copyText(text)}
          />
          <Button
            variant="link"
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <TokenSummary token={createdToken} />
      <Card>
        <Banner tone="warning" message={t('assistant.created.warning')} />
        <SegmentedControl
          label={t('assistant.created.format')}
          segments={FORMATS.map(value => ({
            value,
            label: t(`assistant.created.${value}.label`),
          }))}
          value={format}
          onChange={setFormat}
        />
        <Text variant="label" weight="regular" color="textMuted">
          {t(`assistant.created.${format}.hint`)}
        </Text>
        <CodeBlock text={text} />
        {format === 'token' && (
          <Field label={t('assistant.created.address')}>
            <CodeBlock text={createdToken.mcpUrl} />
          </Field>
        )}
      </Card>
    </ScrollScreen>
  );
}
