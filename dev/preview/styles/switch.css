/* Gives react-native-web's switch (a track, a thumb and an input) the proportions of a phone's. */

div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    left: 2px !important;
    width: 27px !important;
    height: 27px !important;
    margin: 2px 0 !important;
    background-color: white !important;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px !important;
  }
}
