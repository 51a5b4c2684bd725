import { PreviewPage } from '../desk/PreviewPage';
import { renderRoot } from './renderRoot';

renderRoot(<PreviewPage />);
