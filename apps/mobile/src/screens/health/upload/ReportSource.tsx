import { useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import {
  Button,
  Card,
  Column,
  EmptyState,
  Input,
  ListRow,
  Notice,
  Ring,
  Screen,
  Text,
} from '@/components/common';
import { PALETTE } from '@/constants';
import { useOnline } from '@/hooks';
import { pickDocuments, pickPhotos } from '@/services/device/reportFiles';
import { UPLOAD_LIMITS } from '@vena/core/uploads';

import { blankDraft, draftFromUpload, type TestDraft } from './draft';
import { PageCamera } from './PageCamera';
import { useReportReading } from './useReportReading';

function Progress({ sent, onCancel }: { sent: number; onCancel: () => void }): ReactNode {
  return (
    <Card feature>
      <Column alignItems="center" gap="between" aria-live="polite">
        <Ring share={sent}>
          {sent < 1 ? (
            <Text type="strong">{`${Math.round(sent * 100)}%`}</Text>
          ) : (
            <ActivityIndicator aria-hidden color={PALETTE.mint} />
          )}
        </Ring>
        <Text type="heading">{sent < 1 ? 'Sending your report' : 'Reading your report'}</Text>
        <Text tone="secondary" centred>
          A photo or scan takes a few seconds a page.
        </Text>
      </Column>
      <Button kind="secondary" label="Cancel" onPress={onCancel} />
    </Card>
  );
}

function PasswordPrompt({
  problem,
  onOpen,
}: {
  problem?: string;
  onOpen: (password: string) => unknown;
}): ReactNode {
  const [password, setPassword] = useState('');
  return (
    <EmptyState
      icon="lock-closed-outline"
      title="This PDF has a password"
      text="Your laboratory usually says what it is in the message that came with the report."
    >
      <Input
        label="The PDF's password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        value={password}
        onChangeText={setPassword}
        error={problem}
      />
      <Button label="Open the report" disabled={!password} onPress={() => onOpen(password)} />
    </EmptyState>
  );
}

/** Every way to start a table: a file, the camera, photos, or by hand. */
export function ReportSource({ onDraft }: { onDraft: (draft: TestDraft) => void }): ReactNode {
  const online = useOnline();
  const { step, goTo, read, cancel } = useReportReading(upload => onDraft(draftFromUpload(upload)));
  const restart = () => goTo({ name: 'choose' });
  if (step.name === 'camera')
    return <PageCamera onDone={pages => void read(pages)} onBack={restart} />;
  return (
    <Screen
      title="Upload results"
      onBack={step.name === 'password' || step.name === 'blurred' ? restart : undefined}
    >
      {step.name === 'reading' && <Progress sent={step.sent} onCancel={cancel} />}
      {step.name === 'password' && (
        <PasswordPrompt problem={step.problem} onOpen={password => read(step.files, password)} />
      )}
      {step.name === 'blurred' && (
        <EmptyState
          icon="eye-off-outline"
          title="The photo is blurred"
          text={step.upload.problem?.message ?? ''}
        >
          <Button icon="camera" label="Retake it" onPress={() => goTo({ name: 'camera' })} />
          <Button
            kind="secondary"
            label="Carry on with this one"
            onPress={() => onDraft(draftFromUpload(step.upload))}
          />
        </EmptyState>
      )}
      {step.name === 'choose' && (
        <>
          <Text tone="secondary">
            Add a report from any laboratory. Vena reads it on its own server, and you check every
            value before it is saved.
          </Text>
          <Notice kind="danger" text={step.problem} />
          {online ? (
            <>
              <ListRow
                icon="document-text-outline"
                title="Choose a file"
                detail="A PDF reads best. Pictures and CSV work too."
                onPress={() => read(pickDocuments())}
              />
              <ListRow
                icon="camera-outline"
                title="Take photos"
                detail="One for each page"
                onPress={() => goTo({ name: 'camera' })}
              />
              <ListRow
                icon="images-outline"
                title="Choose photos"
                detail="Or screenshots of a patient portal"
                onPress={() => read(pickPhotos())}
              />
            </>
          ) : (
            <Notice text="Reading a report needs a connection. You can still type your results." />
          )}
          <ListRow
            icon="create-outline"
            title="Enter by hand"
            onPress={() => onDraft(blankDraft())}
          />
          <Text
            type="caption"
            tone="muted"
            centred
          >{`Up to ${UPLOAD_LIMITS.bytes / 1024 / 1024} MB and ${UPLOAD_LIMITS.pages} pages`}</Text>
        </>
      )}
    </Screen>
  );
}
