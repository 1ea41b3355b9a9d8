import { useWindowDimensions } from 'react-native';
import { Sheet } from '../../../components/common/Sheet';
import { PANELS } from './panelDefinitions';
import { getPanelFooter } from './panelFooters';

/** The rest of the window keeps the grid in view, where the panel's effects show. */
const CONTENT_HEIGHT_RATIO = 0.36;
const MIN_CONTENT_HEIGHT = 220;

/** The open panel of the phone layout, as a sheet. */
export function PanelSheet({ model }) {
  const { height } = useWindowDimensions();
  const { panel, setPanel } = model;
  const { title, Content } = PANELS[panel];
  const Footer = getPanelFooter(model, panel);
  return (
    <Sheet
      title={title}
      footer={Footer && <Footer model={model} />}
      maxContentHeight={Math.max(
        height * CONTENT_HEIGHT_RATIO,
        MIN_CONTENT_HEIGHT,
      )}
      isDraggable={panel !== 'dials'}
      isScrimLight
      onClose={() => setPanel(null)}
    >
      <Content model={model} />
    </Sheet>
  );
}
