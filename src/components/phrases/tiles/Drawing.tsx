import { SvgXml } from 'react-native-svg';

export const Drawing = ({ svg }: { svg: string }) => <SvgXml xml={svg} width="100%" height="100%" />;
