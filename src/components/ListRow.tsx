import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../constants/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown at the right. */
  value?: string;
  icon?: IconName;
  /** Replaces the chevron that a row with `onPress` has; null shows nothing. */
  accessory?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

const ROW_CLASS_NAME = 'min-h-14 flex-row items-center gap-3 px-4 py-2.5';

/** A row of a ListGroup. Screen readers announce "title, value, subtitle". */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, accessory, destructive, disabled, onPress, ...roleProps } = props;
  const color = destructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <IconCircle name={icon} color={color} background={destructive ? 'dangerTint' : 'inset'} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className={subtitle ? 'shrink grow basis-32' : 'max-w-full'}>
          <AppText variant="bodyStrong" color={color} numberOfLines={3}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText color="muted" numberOfLines={2} className="max-w-full">
            {value}
          </AppText>
        ) : null}
      </View>
      {accessory === undefined && onPress ? <Icon name="chevron-forward" size={16} color="muted" /> : accessory}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Touchable
      label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      disabled={disabled}
      className={`${ROW_CLASS_NAME} ${disabled ? 'opacity-40' : ''}`}
      {...roleProps}
    >
      {content}
    </Touchable>
  );
}
