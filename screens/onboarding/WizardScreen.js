import { useState } from 'react';

import { DraftLoader } from './DraftLoader';
import { Wizard } from './Wizard';

/** The draft is taken once, so that live updates never change the form or its base version. */
function WizardSession({ leadId, draftId }) {
  const [draft, setDraft] = useState(null);
  if (!draft) return <DraftLoader leadId={leadId} draftId={draftId} onLoaded={setDraft} />;
  return <Wizard draft={draft} />;
}

export function WizardScreen({ route }) {
  const { leadId, draftId } = route.params ?? {};
  return <WizardSession key={draftId ?? leadId} leadId={leadId} draftId={draftId} />;
}
