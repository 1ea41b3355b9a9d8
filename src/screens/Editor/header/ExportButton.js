import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { createOption } from '../../../counterpoint/createOption';
import { ExportSheet } from '../export/ExportSheet';

const STUDENT_LINE_RANK = 0;

/** Opens the Export sheet for the selected option or, in Practice, for the student's valid line. */
export function ExportButton({ model: { editor, practice }, hasLabel }) {
  const [isOpen, setIsOpen] = useState(false);
  const { project, solution, isSolving, displayStatus } = editor;
  const canExport = practice
    ? practice.status === 'valid'
    : displayStatus === 'solved';
  const Trigger = hasLabel ? Button : IconButton;

  if (isOpen && !canExport) {
    setIsOpen(false);
  }

  return (
    <>
      <Trigger
        label="Export"
        icon={Share}
        variant="filled"
        disabled={!canExport}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && !isSolving && (
        <ExportSheet
          project={project}
          option={
            practice
              ? createOption(project, practice.pitches, STUDENT_LINE_RANK)
              : editor.option
          }
          options={practice ? [] : solution.options}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
