import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { font, padding } from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity, type LiveActivityLayout } from 'expo-widgets';

type Figures = Record<'title' | 'time' | 'distance' | 'pace', string>;

/** Runs inside the widget extension, so it can use nothing of the app's. */
function layOut(figures: Figures): LiveActivityLayout {
  'widget';
  const large = [font({ size: 22, weight: 'bold' })];
  const row = (
    <HStack>
      <Text modifiers={large}>{figures.time}</Text>
      <Spacer />
      <Text modifiers={large}>{figures.distance}</Text>
      <Spacer />
      <Text modifiers={large}>{figures.pace}</Text>
    </HStack>
  );
  return {
    banner: (
      <VStack alignment="leading" modifiers={[padding({ all: 16 })]}>
        <Text>{figures.title}</Text>
        {row}
      </VStack>
    ),
    compactLeading: <Text>{figures.time}</Text>,
    compactTrailing: <Text>{figures.distance}</Text>,
    minimal: <Image systemName="stopwatch" />,
    expandedBottom: row,
  };
}

export const workoutActivity = createLiveActivity('WorkoutActivity', layOut);
