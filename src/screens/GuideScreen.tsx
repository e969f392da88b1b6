import { AppText } from '../components/AppText';
import { Banner } from '../components/Banner';
import { Card } from '../components/Card';
import { CourseDiagram } from '../components/CourseDiagram';
import { LevelTableCard } from '../components/guide/LevelTableCard';
import { SoundList } from '../components/guide/SoundList';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { Section } from '../components/Section';
import type { CueType } from '../domain/schedule';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useShowToast } from '../hooks/useShowToast';
import { previewTone } from '../store/thunks/previewTone';

export function GuideScreen() {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const protocolId = useAppSelector((state) => state.settings.protocolId);

  async function playSound(cueType: CueType) {
    const outcome = await dispatch(previewTone(cueType));
    if (outcome === 'volumeMuted') showToast('Turn your volume up to hear it.');
    if (outcome === 'failed') showToast("That sound couldn't be played. Try again.");
  }

  return (
    <Screen header={<ScreenHeader title="How the test works" onBack={closeScreen} />}>
      <Card>
        <CourseDiagram />
        <AppText>
          Mark two lines exactly 20 metres apart, on flat, dry ground with room to turn.
        </AppText>
        <AppText variant="caption" color="textMuted">
          This is not the 15 m police test, and scores don&apos;t carry over between the two.
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="flame-outline"
          iconColor="primary"
          title="Warm up"
          description="Jog for five to ten minutes, then practise a few turns."
        />
        <ListRow
          icon="swap-horizontal"
          iconColor="primary"
          title="Beat each bleep"
          description="Get a foot on the far line by the bleep, and wait for it before you run back. The pace rises about once a minute."
        />
        <ListRow
          icon="hand-left-outline"
          iconColor="primary"
          title="When to stop"
          description="Hold Stop when you miss the line twice in a row. Your score is the last line you reached in time, so step it back before you save."
        />
      </ListGroup>
      <Banner
        icon="heart"
        title="This test runs to exhaustion"
        message="Ask a doctor first if you have a heart or breathing condition, or are pregnant, injured or unwell. Stop at once if you feel chest pain or dizziness."
      />
      <Section title="Hear the sounds">
        <SoundList onPlay={playSound} />
      </Section>
      <Section title="Your VO₂max estimate">
        <Card>
          <AppText>
            VO₂max is the most oxygen your body can use, in millilitres per kilogram per minute.
            Higher is fitter.
          </AppText>
          <AppText variant="caption" color="textMuted">
            Turnline estimates it from the speed of your last level, and from your age if you are
            under 18, so it moves once a level. A lab test or another calculator can differ by
            several points. Trust your trend more than any one number.
          </AppText>
        </Card>
      </Section>
      <Section title="The levels">
        <LevelTableCard initialProtocolId={protocolId} />
      </Section>
    </Screen>
  );
}
