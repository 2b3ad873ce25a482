import { useCases } from '../../store';
import { nextReview, Review } from './review';

/** Opened from the queue (`inQueue`, with its `kind`), deciding leads to the next case; otherwise back. */
export default function CaseScreen({ navigation, route }) {
  const { inQueue, kind, ...review } = route.params;
  const cases = useCases(kind, { skip: !inQueue, fresh: false });

  async function onDone(closedIds) {
    const next = inQueue && (await nextReview(cases, review, closedIds));
    if (next) navigation.setParams(next);
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Review
      review={review}
      inQueue={inQueue}
      onDone={onDone}
      onOpenGroup={inQueue && (() => navigation.setParams({ group: true }))}
    />
  );
}
