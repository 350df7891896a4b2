import { useState } from 'react';
import { Pressable, Text, View } from 'react-native';

export interface PanelAction {
  label: string;
  isSelected?: boolean;
  run(): unknown;
}

export interface PanelSectionProps {
  title: string;
  note?: string;
  actions: PanelAction[];
}

export function PanelSection({ title, note, actions }: PanelSectionProps) {
  const [runningLabel, setRunningLabel] = useState<string>();
  const [errorText, setErrorText] = useState<string>();

  async function runAction({ label, run }: PanelAction): Promise<void> {
    setRunningLabel(label);
    setErrorText(undefined);
    try {
      await run();
    } catch (error) {
      setErrorText(String(error));
    }
    setRunningLabel(undefined);
  }

  return (
    <View className="gap-2">
      <Text className="text-xs font-bold uppercase tracking-widest text-slate-400">{title}</Text>
      {note && <Text className="text-sm text-slate-200">{note}</Text>}
      <View className="flex-row flex-wrap gap-2">
        {actions.map((action) => (
          <Pressable
            key={action.label}
            role="button"
            disabled={runningLabel !== undefined}
            onPress={() => runAction(action)}
            className={`min-h-11 max-w-full justify-center rounded-xl px-3 py-2 active:opacity-70 ${action.isSelected ? 'bg-slate-100' : 'bg-slate-700'}`}
          >
            <Text className={`text-sm font-semibold ${action.isSelected ? 'text-slate-900' : 'text-white'}`}>
              {runningLabel === action.label ? `${action.label} …` : action.label}
            </Text>
          </Pressable>
        ))}
      </View>
      {errorText && <Text className="text-sm text-red-300">{errorText}</Text>}
    </View>
  );
}
