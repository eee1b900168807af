<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Rallycall</string>
    <string name="health_rationale_title">Your health data</string>
    <string name="health_rationale_body">Rallycall saves each match to Health Connect as one workout. If you played with a watch, it adds the heart rate, calories, steps and distance that the watch measured.\n\nRallycall reads nothing from Health Connect.\n\nYour measurements are kept on this phone. They are left out of cloud sync, Android backups, crew posts and leaderboards, and are never sold or used for advertising. They go into a story or a backup file only if you choose to include them. On the way from your watch, they may pass through Google’s servers.\n\nYou can withdraw access and delete the workouts in Health Connect at any time. Scoring works without it.</string>
    <string name="health_rationale_close">Done</string>
</resources>
