import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button, Card, Disclaimer, Notice, Screen, Text } from '@/components/common';
import { SourceLink } from '@/components/health/SourceLink';
import { useEdit, useResource, useTask } from '@/hooks';
import type { ScreenProps } from '@/navigation/types';
import { PROGRESS, reach } from '@/services/learning';
import { findLesson, type Lesson } from '@vena/core/learning';

import { Clip } from './Clip';

function Reading({ lesson }: { lesson: Lesson }): ReactNode {
  const navigation = useNavigation();
  const send = useEdit();
  const { run, problem } = useTask();
  const pages = lesson.kind === 'course' ? lesson.parts.map(part => [part]) : [lesson.parts];
  const reached = useResource(PROGRESS).data?.[lesson.id] ?? 0;
  const [turnedTo, turnTo] = useState<number>();
  const page = turnedTo ?? Math.round((reached / 100) * pages.length) % pages.length;
  const last = page === pages.length - 1;

  function goOn(): void {
    turnTo(last ? page : page + 1);
    void run(() => send(reach(lesson.id, Math.round((100 * (page + 1)) / pages.length))));
    if (last) navigation.goBack();
  }

  const footer = (
    <>
      <Notice kind="danger" text={problem} />
      <Button label={last ? 'Finish' : 'Next'} onPress={goOn} />
      {page > 0 && <Button kind="link" label="Previous" onPress={() => turnTo(page - 1)} />}
    </>
  );
  return (
    <Screen title={lesson.title} footer={footer}>
      {pages.length > 1 && (
        <Text type="small" tone="secondary">{`Part ${page + 1} of ${pages.length}`}</Text>
      )}
      {lesson.video && page === 0 && <Clip name={lesson.video} />}
      {pages[page]?.map(({ heading, text }) => (
        <Card key={heading} feature>
          <Text type="heading">{heading}</Text>
          <Text>{text}</Text>
        </Card>
      ))}
      {last && lesson.evidenceIds.map(id => <SourceLink key={id} evidenceId={id} />)}
      <Disclaimer />
    </Screen>
  );
}

export function LessonScreen({ route }: ScreenProps<'Lesson'>): ReactNode {
  const lesson = findLesson(route.params.id);
  return lesson ? (
    <Reading lesson={lesson} />
  ) : (
    <Screen title="Explore">
      <Notice text="There is no such lesson." />
    </Screen>
  );
}
