import { useEffect, useState } from 'react';
import { ScrollView, Text } from 'react-native';
import type { DevServices } from '../devServices';
import { listPanelSections } from './listPanelSections';
import { PanelSection } from './PanelSection';

const REFRESH_INTERVAL_MS = 300;

export function DevPanel({ services }: { services: DevServices }) {
  const [sections, setSections] = useState(() => listPanelSections(services));

  // The fakes are plain objects without change events.
  useEffect(() => {
    const timer = setInterval(() => setSections(listPanelSections(services)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <ScrollView className="bg-slate-800" contentContainerClassName="gap-6 px-5 py-14">
      <Text className="text-lg font-bold text-white">Dev panel</Text>
      {sections.map((section) => (
        <PanelSection key={section.title} {...section} />
      ))}
    </ScrollView>
  );
}
