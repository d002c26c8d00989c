import 'react-native-svg';

// phosphor-react-native's sources pass className to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
