import type { Objection } from '@merchant-delivery/domain/errors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/ActionButton';
import type { GlyphName } from '../../components/Glyph';
import { Notice } from '../../components/Notice';
import { useAction } from '../../hooks/useAction';
import { useIsOffline } from '../../hooks/useConnection';

interface StepButtonProps {
  icon: GlyphName;
  label: string;
  objection: Objection;
  step: () => Promise<void>;
}

/** The large button of a step that the server records. Whatever blocks it, or made it fail, stands right above it. */
export function StepButton({ icon, label, objection, step }: StepButtonProps): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, failure } = useAction(step, 'inline');
  const isOffline = useIsOffline();

  return (
    <>
      {objection && <Notice icon="hourglass-empty" text={t(`errors.${objection}`)} />}
      {!objection && failure !== null && <Notice tone="danger" text={failure} />}
      {!objection && isOffline && <Notice tone="warning" icon="cloud-off" text={t('rider.needsSignal')} />}
      <ActionButton
        kind="main"
        icon={icon}
        label={label}
        isDisabled={objection !== null || isOffline}
        isLoading={isRunning}
        onPress={run}
      />
    </>
  );
}
