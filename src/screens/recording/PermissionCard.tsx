import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { Touchable } from '../../components/Touchable';
import { isPermissionGranted, type PermissionName, type PermissionStates } from '../../domain/permissions';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useServices, useWorkspace } from '../../hooks/useRuntime';
import { needsLocationSwitch, PERMISSION_ICONS, translatePermissionState } from './permissionTexts';

interface PermissionCardProps {
  name: PermissionName;
  states: PermissionStates;
  /** The current card shows its button. */
  isCurrent: boolean;
  onSelect(): void;
}

function PermissionAction({ name, states }: Pick<PermissionCardProps, 'name' | 'states'>) {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const { permissions, device } = useServices();
  const { recorder } = useWorkspace();
  const [isBusy, setIsBusy] = useState(false);
  const isSwitchedOff = needsLocationSwitch(states, name);
  const canRequest = states[name] === 'undetermined' && !isSwitchedOff;
  const hint = t(`recording.permissions.hints.${isSwitchedOff ? 'locationDisabled' : name}`, {
    choice: t(`recording.permissions.backgroundChoice.${device.platform}`),
  });

  async function handlePress() {
    setIsBusy(true);
    try {
      if (canRequest) await permissions.request(name);
      else await permissions.openSettings(isSwitchedOff ? 'locationSwitch' : name);
      await recorder.refresh();
    } catch (error) {
      showError(error, t('recording.permissions.failed'));
    }
    setIsBusy(false);
  }

  return (
    <View className="gap-3 px-4 pb-4">
      {!canRequest && !isPermissionGranted(states, name) && (
        <AppText variant="caption" className="rounded-inset bg-inset px-3 py-2.5">
          {hint}
        </AppText>
      )}
      <Button
        variant={isPermissionGranted(states, name) ? 'quiet' : 'navy'}
        label={t(canRequest ? 'recording.permissions.allow' : 'recording.permissions.openSettings')}
        loading={isBusy}
        onPress={handlePress}
      />
    </View>
  );
}

export function PermissionCard({ name, states, isCurrent, onSelect }: PermissionCardProps) {
  const { t } = useTranslation();
  const isGranted = isPermissionGranted(states, name);
  const title = t(`recording.permissions.${name}.title`);
  const reason = t(`recording.permissions.${name}.reason`);
  const stateText = translatePermissionState(t, states, name);

  return (
    <Card padded={false} highlighted={isCurrent}>
      <Touchable
        label={`${title}, ${stateText}. ${reason}`}
        aria-expanded={isCurrent}
        onPress={onSelect}
        className="flex-row items-center gap-3 p-4"
      >
        <IconCircle
          name={PERMISSION_ICONS[name]}
          size={42}
          color={isCurrent ? 'onBrand' : 'text'}
          background={isCurrent ? 'brand' : 'inset'}
        />
        <View className="flex-1">
          <AppText variant="bodyStrong">{title}</AppText>
          {(isCurrent || !isGranted) && (
            <AppText variant="caption" color="muted">
              {reason}
            </AppText>
          )}
          <AppText variant="captionStrong" color={isGranted ? 'success' : 'warning'}>
            {stateText}
          </AppText>
        </View>
        {isGranted && <Icon name="checkmark-circle" size={24} color="success" />}
      </Touchable>
      {isCurrent && <PermissionAction name={name} states={states} />}
    </Card>
  );
}
