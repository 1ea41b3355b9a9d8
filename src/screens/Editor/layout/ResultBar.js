import { OptionBar } from '../options/OptionBar';
import { PracticeBar } from '../practice/PracticeBar';

/** The one-row result of the phone layouts: the selected option, or the verdict on the student's line. */
export function ResultBar({ model }) {
  return model.practice ? (
    <PracticeBar model={model} />
  ) : (
    <OptionBar model={model} />
  );
}
