import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListRow, Pill, Section } from '@/components/common';
import { useResource } from '@/hooks';
import { PROGRESS } from '@/services/learning';
import { LESSONS, minutesOf, type Lesson } from '@vena/core/learning';
import type { SeriesCode } from '@vena/core/markers';

export function LessonRows({ title, lessons }: { title: string; lessons: Lesson[] }): ReactNode {
  const { navigate } = useNavigation();
  const progress = useResource(lessons.length ? PROGRESS : null).data;
  if (!lessons.length) return null;
  return (
    <Section title={title}>
      {lessons.map(lesson => {
        const percent = progress?.[lesson.id];
        return (
          <ListRow
            key={lesson.id}
            icon={
              lesson.video
                ? 'play-outline'
                : lesson.kind === 'course'
                  ? 'school-outline'
                  : 'book-outline'
            }
            title={lesson.title}
            detail={`${minutesOf(lesson)} min`}
            trailing={
              percent ? <Pill tone="mint" label={percent === 100 ? 'Done' : `${percent}%`} /> : null
            }
            onPress={() => navigate('Lesson', { id: lesson.id })}
          />
        );
      })}
    </Section>
  );
}

export function MarkerLessons({ series }: { series: SeriesCode }): ReactNode {
  return (
    <LessonRows
      title="Learn more"
      lessons={LESSONS.filter(({ markers }) => markers.includes(series))}
    />
  );
}
