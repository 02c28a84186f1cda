import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { Text } from './Text';
import { colors, iconPx } from './tokens';
import { useIsCramped } from './useIsCramped';

export function RowGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-2">
      {title && (
        <Text role="heading" size="lead" bold>
          {title}
        </Text>
      )}
      <View className="rounded-card border border-line px-4">
        {Children.toArray(children).map((row, index) => (
          <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

interface RowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  /** A figure or a wide control. At large text sizes it goes under the label. */
  value?: string | ReactElement;
  /** A small control at the row's end. */
  children?: ReactNode;
}

export function Row({
  label,
  detail,
  icon: Icon,
  value,
  children,
}: RowProps): ReactElement {
  const stacked = useIsCramped();
  const shownValue =
    typeof value === 'string' ? (
      <Text size="lead" figure>
        {value}
      </Text>
    ) : (
      value
    );
  return (
    <View className="min-h-button flex-row items-center gap-3 py-2">
      {Icon && <Icon size={iconPx.regular} color={colors['text-faint']} />}
      <View className="flex-1 py-1">
        <Text size="lead">{label}</Text>
        {detail && (
          <Text size="label" tone="faint">
            {detail}
          </Text>
        )}
        {stacked && shownValue}
      </View>
      {!stacked && shownValue}
      {children}
    </View>
  );
}

export function LinkRow({
  onPress,
  ...row
}: Omit<RowProps, 'children'> & { onPress(): void }): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="active:opacity-60"
    >
      <Row {...row}>
        <ChevronRight size={iconPx.regular} color={colors['text-faint']} />
      </Row>
    </Pressable>
  );
}

interface SwitchRowProps extends Omit<RowProps, 'children' | 'value'> {
  on: boolean;
  onChange(on: boolean): void;
  disabled?: boolean;
}

export function SwitchRow({
  on,
  onChange,
  disabled,
  ...row
}: SwitchRowProps): ReactElement {
  // The browser's switch takes the thumb's colour when on from a prop of its own.
  const thumb = { thumbColor: colors.page, activeThumbColor: colors.page };
  return (
    <Row {...row}>
      <Switch
        // On phones, Switch does not read `aria-label`.
        accessibilityLabel={row.label}
        value={on}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ false: colors['text-faint'], true: colors.good }}
        {...thumb}
      />
    </Row>
  );
}
