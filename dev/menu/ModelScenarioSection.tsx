import { useState, type ReactElement } from 'react';
import type { HttpClient } from '@/api/httpClient';
import { Chip } from '@/components/shared';
import { MenuSection } from './MenuSection';
import { showDevError, useDevResource } from './useDevResource';

export function ModelScenarioSection({ http }: { http: HttpClient }): ReactElement {
  const model = useDevResource<{ scenario: string; scenarios: string[] }>(http, '/dev/model');
  const [selectedScenario, setSelectedScenario] = useState<string>();

  function selectScenario(scenario: string): void {
    http.put('/dev/model', { scenario }).then(() => setSelectedScenario(scenario), showDevError);
  }

  return (
    <MenuSection title="The fake model replies">
      {model?.scenarios.map((scenario) => (
        <Chip
          key={scenario}
          label={scenario.replaceAll('_', ' ')}
          isSelected={scenario === (selectedScenario ?? model.scenario)}
          onPress={() => selectScenario(scenario)}
        />
      ))}
    </MenuSection>
  );
}
