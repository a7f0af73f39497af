import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getRulesPath, type AutoQuoteRule, type RuleKey } from '@/domain/auto-quotes/rule';
import { deleteRule } from '@/src/api/auto-quote-rules';
import { useShopId } from '@/src/auth/useSession';
import { RuleFields } from '@/src/components/auto-quotes/RuleFields';
import { RuleSwitch } from '@/src/components/auto-quotes/RuleSwitch';
import { RuleTestSheet } from '@/src/components/auto-quotes/RuleTestSheet';
import { useRuleEditor } from '@/src/components/auto-quotes/useRuleEditor';
import { ErrorAlert } from '@/src/components/ui/Alert';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ConfirmButton } from '@/src/components/ui/Confirm';
import { LoadedScreen, Screen } from '@/src/components/ui/Screen';
import { showToast } from '@/src/components/ui/Toast';
import { useAction } from '@/src/hooks/useAction';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useLiveDocument } from '@/src/hooks/useLive';
import { useShop } from '@/src/hooks/useShop';
import { createId } from '@/src/services/create-id';

function RuleForm({ ruleKey, rule }: { ruleKey: RuleKey; rule: AutoQuoteRule | null }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const shop = useShop();
  const editor = useRuleEditor(ruleKey, rule);
  const [isTesting, setIsTesting] = useState(false);
  const save = useAction(() => editor.saveRule(() => showToast(t('common.saved'))));
  const startTest = useAction(() => editor.saveRule(() => setIsTesting(true)));

  return (
    <Screen
      eyebrow={t('leads.rules.title')}
      title={rule ? t(`shared.category.${rule.category}`) : t('leads.rules.add')}
      hasUnsavedChanges={editor.isDirty}
      footer={
        <>
          <ErrorAlert error={save.error ?? startTest.error ?? shop.error} />
          <View className="flex-row flex-wrap gap-2.5">
            <Button
              label={t('common.save')}
              variant="secondary"
              isPending={save.isPending}
              onPress={save.run}
              className="grow"
            />
            <Button
              label={t('leads.test.start')}
              icon="play"
              isPending={startTest.isPending}
              onPress={startTest.run}
              className="grow-[3]"
            />
          </View>
        </>
      }
    >
      <Card>
        {/* A new key clears the refusal of an untested rule once it is tested. */}
        <RuleSwitch key={String(editor.isTested)} editor={editor} />
      </Card>
      <RuleFields control={editor.control} />
      {rule && (
        <ConfirmButton
          label={t('leads.rule.delete.label')}
          icon="trash-2"
          title={t('leads.rule.delete.title')}
          message={t('leads.rule.delete.message')}
          onConfirm={() => deleteRule(rule).then(goBack)}
        />
      )}
      {shop.data && (
        <RuleTestSheet
          editor={editor}
          shop={shop.data}
          isOpen={isTesting}
          onClose={() => setIsTesting(false)}
        />
      )}
    </Screen>
  );
}

export function AutoQuoteRuleScreen({
  route,
}: StaticScreenProps<{ ruleId?: string } | undefined>): ReactNode {
  const { t } = useTranslation();
  const [newRuleId] = useState(createId);
  const ruleKey = { id: route.params?.ruleId ?? newRuleId, shopId: useShopId() };
  const rule = useLiveDocument(getRulesPath(ruleKey.shopId), ruleKey.id);
  if (ruleKey.id === newRuleId) return <RuleForm ruleKey={ruleKey} rule={rule.data ?? null} />;
  return (
    <LoadedScreen source={rule} title={t('leads.rules.title')}>
      {(data) => <RuleForm ruleKey={ruleKey} rule={data} />}
    </LoadedScreen>
  );
}
