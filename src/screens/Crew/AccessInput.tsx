import { useState, type ReactElement } from 'react';

import { FieldFrame, PickerButton, SegmentedControl } from '@/components';
import { ROLE_LABELS } from '@/screens/shared';

import { LocationScopeSheet } from './LocationScopeSheet';
import { formatLocationScope } from './memberFormat';
import type { Access } from './memberSchemas';

const ROLE_HINTS = {
  crew: 'Checks in, and sees only their own shifts and pay.',
  lead: 'Also runs the board, assignments and timesheets at their locations.',
  owner: 'Sees and changes everything, including pay and reports.',
};

const ROLE_OPTIONS = (['crew', 'lead', 'owner'] as const).map((role) => ({
  label: ROLE_LABELS[role],
  value: role,
}));

interface Props {
  error?: string;
  onChange: (access: Access) => void;
  value: Access;
}

export function AccessInput({
  error,
  onChange,
  value: { locationIds, role },
}: Props): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <FieldFrame hint={ROLE_HINTS[role]} label="Role">
        <SegmentedControl
          label="Role"
          onChange={(nextRole) => onChange({ locationIds, role: nextRole })}
          options={ROLE_OPTIONS}
          value={role}
        />
      </FieldFrame>
      {role === 'lead' && (
        <FieldFrame error={error} label="Locations">
          <PickerButton
            invalid={error !== undefined}
            label="Locations"
            onPress={() => setIsSheetOpen(true)}
            placeholder="Choose"
            valueText={formatLocationScope(locationIds)}
          />
          {isSheetOpen && (
            <LocationScopeSheet
              onChange={(nextIds) => onChange({ locationIds: nextIds, role })}
              onClose={() => setIsSheetOpen(false)}
              value={locationIds}
            />
          )}
        </FieldFrame>
      )}
    </>
  );
}
