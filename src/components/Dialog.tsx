import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { IconName } from '../constants/icons';
import { useServices } from '../hooks/useRuntime';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { IconCircle } from './IconCircle';
import { Overlay } from './Overlay';
import { SlideIn } from './SlideIn';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  /** Turns the icon and the confirm button red. */
  destructive?: boolean;
  /** Pressing it does not close the dialog; the caller does. Omit it for a dialog that only informs. */
  confirm?: ButtonProps;
  /** A further choice between confirm and cancel. */
  alternative?: ButtonProps;
  /** Default: Cancel, or Close without `confirm`. */
  cancelLabel?: string;
  onClose(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function Dialog(props: DialogProps) {
  const { visible, title, message, icon, destructive, confirm, alternative, cancelLabel, onClose, children } = props;
  const { t } = useTranslation();
  const { haptics } = useServices();

  useEffect(() => {
    if (visible && destructive) haptics.playFeedback('warning');
  }, [visible, destructive, haptics]);

  if (!visible) return null;
  return (
    <Overlay label={title} placement="center" onClose={onClose}>
      <SlideIn distance={24} style={{ width: '100%', maxWidth: 400, flexShrink: 1 }}>
        <View className="shrink overflow-hidden rounded-hero border border-border bg-card">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5 pt-7">
            <View className="items-center gap-2">
              <IconCircle
                name={icon ?? (destructive ? 'warning' : 'help')}
                size={56}
                color={destructive ? 'danger' : 'onBrand'}
                background={destructive ? 'dangerTint' : 'brand'}
              />
              <AppText variant="heading" role="heading" className="mt-2 text-center">
                {title}
              </AppText>
              {message ? (
                <AppText color="muted" className="text-center">
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
            <View className="mt-1 gap-2">
              {confirm && <Button variant={destructive ? 'danger' : 'gold'} {...confirm} />}
              {alternative && <Button variant="outline" {...alternative} />}
              <Button
                variant="quiet"
                label={cancelLabel ?? t(confirm ? 'common.actions.cancel' : 'common.actions.close')}
                onPress={onClose}
              />
            </View>
          </ScrollView>
        </View>
      </SlideIn>
    </Overlay>
  );
}
