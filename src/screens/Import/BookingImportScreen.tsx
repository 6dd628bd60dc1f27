import type { ReactElement } from 'react';

import { useImportFlow } from '@/hooks/imports';

import { DateOrderStep } from './DateOrderStep';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';
import { StartStep } from './StartStep';

export function BookingImportScreen(): ReactElement {
  const flow = useImportFlow();
  const { step } = flow;

  // The keys reset a step's input when another file leads to the same step.
  switch (step.name) {
    case 'dateOrder': {
      return (
        <DateOrderStep
          ambiguousDate={step.ambiguousDate}
          draft={step.draft}
          flow={flow}
          key={step.draft.id}
        />
      );
    }
    case 'mapping': {
      return <MappingStep draft={step.draft} flow={flow} key={step.draft.id} />;
    }
    case 'preview': {
      return (
        <PreviewStep draft={step.draft} flow={flow} report={step.report} />
      );
    }
    case 'result': {
      return <ResultStep draft={step.draft} report={step.report} />;
    }
    case 'start': {
      return <StartStep flow={flow} refusal={step.refusal} />;
    }
  }
}
