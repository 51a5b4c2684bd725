import type { Institution, SyncFailure } from '../../../domain/institutions';
import { Panel } from '../components/Panel';
import { callDesk } from '../deskClient';
import { type DeskAction, useDeskAction } from '../useDeskAction';

interface LinkControlsProps {
  institution: Institution;
  action: DeskAction;
}

const FAILURE_LABELS: Record<SyncFailure, string> = {
  loginRequired: 'Login needed',
  revoked: 'Revoked',
  outage: 'Outage',
  rateLimited: 'Rate limit',
};
const FAILURES = Object.keys(FAILURE_LABELS) as SyncFailure[];

function LinkControls({ institution, action }: LinkControlsProps) {
  const { userId, name, providerInstitutionId, syncFailure } = institution;
  if (providerInstitutionId === null) {
    return null;
  }

  const setFailure = (failure: SyncFailure | null) =>
    action.runTask(
      `${name} ${failure ? 'is failing' : 'is mended'}. Refresh in the app to see it.`,
      () =>
        callDesk('setLinkFailure', { userId, providerInstitutionId, failure }),
    );

  return (
    <fieldset aria-label={name}>
      <h3>
        {name}
        <span className={syncFailure ? 'badge warning' : 'badge'}>
          {syncFailure ? FAILURE_LABELS[syncFailure] : 'Active'}
        </span>
      </h3>
      <div className="row">
        {FAILURES.map(failure => (
          <button
            key={failure}
            className="destructive"
            onClick={() => setFailure(failure)}
          >
            {FAILURE_LABELS[failure]}
          </button>
        ))}
        <button onClick={() => setFailure(null)}>Mend</button>
      </div>
    </fieldset>
  );
}

export function LinksPanel({ institutions }: { institutions: Institution[] }) {
  const action = useDeskAction();
  return (
    <Panel title="Linked institutions" action={action}>
      {institutions.length === 0 && (
        <p className="hint">
          Link an institution in the app, then break or mend it here.
        </p>
      )}
      {institutions.map(institution => (
        <LinkControls
          key={institution.id}
          institution={institution}
          action={action}
        />
      ))}
    </Panel>
  );
}
