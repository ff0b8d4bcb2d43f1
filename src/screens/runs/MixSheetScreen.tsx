import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useCallback, useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { DeletedRecordScreen } from '@/components/DeletedRecordScreen';
import { formatProgress } from '@/lib/runText';
import { useMixSheetData, type MixSheetData } from '@/state/queries';
import { useServices } from '@/state/services';
import { useWrite } from '@/state/useWrite';
import { ScreenLayout } from '@/ui/ScreenLayout';

import { MixPage } from './MixPage';
import { MixSelector } from './MixSelector';
import { NextStep } from './NextStep';
import { RunSheets } from './RunSheets';
import { useRunActions, type RunSheetName } from './useRunActions';

const MixSheet = memo(function MixSheet({ run, mixesByIndex }: MixSheetData): ReactNode {
  const { Pager, keepScreenAwake } = useServices();
  const runWrite = useWrite();
  const [openSheet, setOpenSheet] = useState<RunSheetName | null>(null);
  const actions = useRunActions(run, setOpenSheet);
  const { id: runId, currentMixIndex } = run;
  const isActive = run.state === 'active';
  // Lags one render behind, so the current mix is on screen before its neighbors mount.
  const settledMixIndex = useDeferredValue<number | null>(currentMixIndex, null);

  useFocusEffect(
    useCallback(() => (isActive ? keepScreenAwake() : undefined), [isActive, keepScreenAwake]),
  );

  const openMenu = useCallback(() => setOpenSheet('menu'), []);
  const selectMix = useCallback(
    (mixIndex: number) => {
      Keyboard.dismiss();
      runWrite((store) => store.mixes.setCurrentMix({ runId, mixIndex }));
    },
    [runId, runWrite],
  );

  function renderPage(mixIndex: number): ReactNode {
    const mix = mixesByIndex[mixIndex];
    const isCurrent = mixIndex === currentMixIndex;
    const isSettled = settledMixIndex !== null && Math.abs(mixIndex - settledMixIndex) <= 1;
    if (!mix || !(isCurrent || isSettled)) return null;
    const isFinished = run.addedCounts[mixIndex] === run.ingredients.length;
    return (
      <View aria-hidden={!isCurrent} collapsable={false} style={styles.page}>
        <MixPage
          runId={runId}
          mixIndex={mixIndex}
          ingredients={run.ingredients}
          mix={mix}
          nextStep={
            isCurrent && isFinished ? (
              <NextStep run={run} mixIndex={mixIndex} actions={actions} onSelectMix={selectMix} />
            ) : null
          }
        />
      </View>
    );
  }

  return (
    <ScreenLayout
      overline={`${formatProgress(run)} added`}
      title={run.name}
      action={{ label: 'Run menu', icon: Ellipsis, onPress: openMenu }}
    >
      <MixSelector run={run} onSelectMix={selectMix} />
      <Pager
        pageCount={run.mixCount}
        pageIndex={currentMixIndex}
        onPageChange={selectMix}
        renderPage={renderPage}
      />
      {openSheet && (
        <RunSheets run={run} actions={actions} openSheet={openSheet} onOpenSheet={setOpenSheet} />
      )}
    </ScreenLayout>
  );
});

export function MixSheetScreen(): ReactNode {
  const { runId = '' } = useLocalSearchParams<{ runId?: string }>();
  const data = useMixSheetData(runId);
  return data ? <MixSheet key={runId} {...data} /> : <DeletedRecordScreen recordType="Run" />;
}

const styles = StyleSheet.create({ page: { flex: 1 } });
