import { useState, type ReactNode } from 'react';

import { bottleSchema, type Bottle } from '../../../../domain/bottles/bottle';
import { EditorScreen, useRecordValidation } from '../../../../shared';
import { useAppStore } from '../../../../store/StoreContext';
import { IdentityFields } from './IdentityFields';
import { PurchaseFields } from './PurchaseFields';
import { ScentFields } from './ScentFields';

interface BottleEditorProps {
  initialBottle: Bottle;
  isNew: boolean;
  onSaved: () => void;
}

export function BottleEditor({
  initialBottle,
  isNew,
  onSaved,
}: BottleEditorProps): ReactNode {
  const saveBottle = useAppStore((state) => state.saveBottle);
  const [draft, setDraft] = useState(initialBottle);
  const { record, fieldErrors, showErrors } = useRecordValidation(
    bottleSchema,
    draft,
  );
  // JSON encodes NaN, an unparsable price, as null, a blank one.
  const isDirty =
    JSON.stringify(draft) !== JSON.stringify(initialBottle) ||
    Number.isNaN(draft.pricePaid);

  function updateDraft(changes: Partial<Bottle>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  return (
    <EditorScreen
      title={`${isNew ? 'New' : 'Edit'} ${draft.type}`}
      record={record}
      isDirty={isDirty}
      onInvalid={showErrors}
      onSave={(bottle) =>
        saveBottle({ ...bottle, house: bottle.house || null })
      }
      onSaved={onSaved}
    >
      <IdentityFields
        draft={draft}
        fieldErrors={fieldErrors}
        onChange={updateDraft}
      />
      <PurchaseFields
        draft={draft}
        fieldErrors={fieldErrors}
        isNew={isNew}
        onChange={updateDraft}
      />
      <ScentFields draft={draft} onChange={updateDraft} />
    </EditorScreen>
  );
}
