<!doctype html>
<title>Eggs in Tomato Sauce</title>
<!-- prettier-ignore -->
<script>var ytInitialPlayerResponse = {
  "videoDetails": {
    "title": "Eggs in Tomato Sauce 🍳",
    "shortDescription": "One pan, three ingredients.\n\n0:00 start\n0:45 intro\n\nINGREDIENTS\n- 2 cups marinara\n- 4 eggs\n- 2 oz feta\n\nMETHOD\n1. Simmer the marinara in a skillet for 5 minutes.\n2. Crack in the eggs, add the feta, cover and cook for 6 minutes.\n\n#dinner #eggs"
  }
};</script>
