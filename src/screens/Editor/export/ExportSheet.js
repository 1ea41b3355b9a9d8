import { useCallback, useState } from 'react';
import { Sheet } from '../../../components/common/Sheet';
import { useSettings } from '../../../context/SettingsContext';
import {
  exportHandout,
  exportMusicFile,
  exportWorksheet,
} from '../../../services/exportService';
import { ExportChoices } from './ExportChoices';
import { HandoutFooter } from './HandoutFooter';
import { HandoutOptionList } from './HandoutOptionList';
import { useExportTask } from './useExportTask';

/** Six and a half rows, so that the list visibly continues. */
const MAX_OPTION_LIST_HEIGHT = 474;

function describeExport(project, option, notationValue) {
  const lineName = option.rank > 0 ? `Option ${option.rank}` : 'Your line';
  const noteValueName =
    notationValue === 'whole' ? 'Whole notes' : 'Half notes';
  return [project.title, lineName, noteValueName].join(' · ');
}

/**
 * Exports one line in a chosen format, a handout of several options, or a worksheet.
 * It closes once a file is shared, and stays open after a cancel or a failure.
 * @param {object} props
 * @param {object} props.option The line to export. A student's own line has rank 0.
 * @param {object[]} props.options The lines that a handout can show. If empty, there is no handout.
 */
export function ExportSheet({ project, option, options, onClose }) {
  const { notationValue } = useSettings().settings;
  const { activeTaskId, runTask } = useExportTask(onClose);
  const [isChoosingOptions, setIsChoosingOptions] = useState(false);
  const [checkedKeys, setCheckedKeys] = useState([option.key]);
  const request = { project, notationValue };

  const toggleOption = useCallback(optionKey => {
    setCheckedKeys(keys =>
      keys.includes(optionKey)
        ? keys.filter(key => key !== optionKey)
        : [...keys, optionKey],
    );
  }, []);

  if (isChoosingOptions) {
    const checkedOptions = options.filter(({ key }) =>
      checkedKeys.includes(key),
    );
    return (
      <Sheet
        title="Handout"
        subtitle="Tick the options to include. Each starts on a new line."
        maxContentHeight={MAX_OPTION_LIST_HEIGHT}
        onClose={onClose}
        footer={
          <HandoutFooter
            checkedCount={checkedOptions.length}
            isBusy={activeTaskId !== null}
            onBack={() => setIsChoosingOptions(false)}
            onExport={() =>
              runTask('handout', exportHandout, {
                ...request,
                options: checkedOptions,
              })
            }
          />
        }
      >
        <HandoutOptionList
          melody={project.melody}
          options={options}
          checkedKeys={checkedKeys}
          onToggle={toggleOption}
        />
      </Sheet>
    );
  }

  return (
    <Sheet
      title="Export"
      subtitle={describeExport(project, option, notationValue)}
      onClose={onClose}
    >
      <ExportChoices
        hasOptions={options.length > 0}
        activeTaskId={activeTaskId}
        onChooseFormat={format =>
          runTask(format, exportMusicFile, { ...request, option, format })
        }
        onChooseHandout={() => setIsChoosingOptions(true)}
        onChooseWorksheet={() => runTask('worksheet', exportWorksheet, request)}
      />
    </Sheet>
  );
}
